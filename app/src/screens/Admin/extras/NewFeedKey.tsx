import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Banner, Button, Card, Field, Screen } from '../../../components/common';
import { useSession } from '../../../contexts';

export const FeedAddress = (): ReactElement => (
  <Field label="Feed address" hint="The safety system posts each call here, with a feed key.">
    <AppText selectable style={styles.copyable}>{`${useSession().serverUrl}/feed/alerts`}</AppText>
  </Field>
);

export const NewFeedKey = ({ feedKey }: { feedKey: string }): ReactElement => {
  const navigation = useNavigation();
  return (
    <Screen
      title="Your feed key"
      footer={<Button label="I have copied it" onPress={navigation.goBack} />}
    >
      <Banner tone="amber" icon="key" title="Copy it now" detail="It is shown only this once." />
      <Card>
        <Field label="Key" hint="It is sent as the bearer token.">
          <AppText testID="feed-key" selectable variant="strong" style={styles.copyable}>
            {feedKey}
          </AppText>
        </Field>
        <FeedAddress />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({ copyable: { userSelect: 'all' } });
