import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { Button, EmptyState, Loading, Screen } from '../components/common';

/**
 * Keeps a heavy screen out of the web's first bundle:
 * `lazyScreen(async () => (await import('../screens/Chat')).ChatScreen)`.
 * Unlike `React.lazy`, a failed download can be tried again, and leaves the alerts on screen.
 */
export const lazyScreen = <Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> => {
  let cached: { Content: ComponentType<Props> } | null = null;

  const LazyScreen = (props: Props): ReactElement => {
    const [loaded, setLoaded] = useState(cached);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
      if (loaded || failed) return;
      load().then(
        Content => setLoaded((cached = { Content })),
        () => setFailed(true),
      );
    }, [loaded, failed]);

    if (loaded) return <loaded.Content {...props} />;
    if (!failed) return <Loading />;
    return (
      <Screen title="" back>
        <EmptyState icon="cloud-off-outline" title="Could not open" detail="Check the connection.">
          <Button label="Try again" onPress={() => setFailed(false)} />
        </EmptyState>
      </Screen>
    );
  };
  return LazyScreen;
};
