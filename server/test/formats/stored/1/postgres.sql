SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public."alertEvents" (
    "alertId" text NOT NULL,
    version integer NOT NULL,
    kind text NOT NULL,
    "actorId" text,
    "actorName" text,
    at bigint NOT NULL,
    detail text
);
CREATE TABLE public."alertReferences" (
    "recordId" text NOT NULL
);
CREATE TABLE public.alerts (
    id text NOT NULL,
    "communityId" text NOT NULL,
    "sourceEventId" text NOT NULL,
    "createdAt" bigint NOT NULL,
    "closedAt" bigint,
    "dueAt" bigint,
    alert text NOT NULL,
    tracking text NOT NULL
);
CREATE TABLE public."auditLog" (
    id text NOT NULL,
    "communityId" text NOT NULL,
    at bigint NOT NULL,
    "actorId" text,
    action text NOT NULL,
    "subjectId" text,
    detail text
);
CREATE TABLE public."callLegs" (
    "userId" text NOT NULL,
    "communityId" text NOT NULL,
    "callId" text NOT NULL,
    "socketId" text,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public.communities (
    id text NOT NULL,
    name text NOT NULL,
    timezone text NOT NULL,
    "repeatIntervalSec" integer DEFAULT 60 NOT NULL,
    "escalateAfterSec" integer DEFAULT 180 NOT NULL,
    "maxEscalationLevel" integer DEFAULT 2 NOT NULL,
    "takenReminderSec" integer DEFAULT 600 NOT NULL,
    "emergencyNumber" text DEFAULT '911'::text NOT NULL,
    revision text DEFAULT ''::text NOT NULL,
    "presenceRevision" text DEFAULT ''::text NOT NULL
);
CREATE TABLE public."conversationMembers" (
    "conversationId" text NOT NULL,
    "userId" text NOT NULL,
    "readPosition" integer DEFAULT 0 NOT NULL,
    "unreadCount" integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.conversations (
    id text NOT NULL,
    "communityId" text NOT NULL,
    "matchKey" text NOT NULL,
    title text,
    "memberIds" text NOT NULL,
    "lastPosition" integer DEFAULT 0 NOT NULL,
    "activeAt" bigint NOT NULL
);
CREATE TABLE public.devices (
    id text NOT NULL,
    "communityId" text NOT NULL,
    archived integer DEFAULT 0 NOT NULL,
    "externalDeviceId" text NOT NULL,
    "deviceKey" text NOT NULL,
    "residentId" text,
    "locationId" text NOT NULL,
    "outOfServiceUntil" bigint
);
CREATE TABLE public."feedKeys" (
    id text NOT NULL,
    "communityId" text NOT NULL,
    archived integer DEFAULT 0 NOT NULL,
    label text NOT NULL,
    "keyHash" text NOT NULL,
    "createdAt" bigint NOT NULL,
    "lastHeartbeatAt" bigint,
    "silenceDueAt" bigint
);
CREATE TABLE public."feedLog" (
    id text NOT NULL,
    "communityId" text NOT NULL,
    at bigint NOT NULL,
    "sourceEventId" text NOT NULL,
    "externalDeviceId" text NOT NULL,
    "sentType" text,
    why text NOT NULL
);
CREATE TABLE public.groups (
    id text NOT NULL,
    "communityId" text NOT NULL,
    archived integer DEFAULT 0 NOT NULL,
    name text NOT NULL,
    "memberIds" text NOT NULL,
    "escalationGroupIds" text NOT NULL
);
CREATE TABLE public.handsets (
    id text NOT NULL,
    "communityId" text NOT NULL,
    archived integer DEFAULT 0 NOT NULL,
    label text NOT NULL,
    "dialNumber" text NOT NULL
);
CREATE TABLE public."hiddenMessages" (
    "messageId" text NOT NULL,
    "userId" text NOT NULL
);
CREATE TABLE public.installation (
    mode text NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.locations (
    id text NOT NULL,
    "communityId" text NOT NULL,
    archived integer DEFAULT 0 NOT NULL,
    label text NOT NULL,
    kind text NOT NULL,
    "groupId" text
);
CREATE TABLE public.messages (
    id text NOT NULL,
    "conversationId" text NOT NULL,
    "position" integer NOT NULL,
    "senderId" text NOT NULL,
    "clientId" text NOT NULL,
    body text NOT NULL,
    "sentAt" bigint NOT NULL,
    delivered integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.presence (
    "serverId" text NOT NULL,
    "userId" text NOT NULL,
    "communityId" text NOT NULL,
    "canSound" integer NOT NULL
);
CREATE TABLE public.reasons (
    id text NOT NULL,
    "communityId" text NOT NULL,
    archived integer DEFAULT 0 NOT NULL,
    label text NOT NULL
);
CREATE TABLE public.residents (
    id text NOT NULL,
    "communityId" text NOT NULL,
    archived integer DEFAULT 0 NOT NULL,
    "firstName" text NOT NULL,
    "lastName" text NOT NULL,
    room text NOT NULL,
    "groupId" text,
    "careNoteFlag" integer DEFAULT 0 NOT NULL,
    "handsetId" text
);
CREATE TABLE public.servers (
    id text NOT NULL,
    "seenAt" bigint NOT NULL,
    "awakeSince" bigint NOT NULL
);
CREATE TABLE public.sessions (
    "tokenHash" text NOT NULL,
    "userId" text NOT NULL,
    "expiresAt" bigint NOT NULL
);
CREATE TABLE public."signInCodes" (
    "userId" text NOT NULL,
    "codeHash" text NOT NULL,
    mailed integer NOT NULL,
    "expiresAt" bigint NOT NULL,
    "triesLeft" integer NOT NULL
);
CREATE TABLE public.socket_io_attachments (
    id bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now(),
    payload bytea
);
CREATE SEQUENCE public.socket_io_attachments_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.socket_io_attachments_id_seq OWNED BY public.socket_io_attachments.id;
CREATE TABLE public.troubles (
    "communityId" text NOT NULL,
    cause text NOT NULL,
    message text NOT NULL,
    "alertId" text NOT NULL,
    "standsUntil" bigint NOT NULL
);
CREATE TABLE public."typeMappings" (
    id text NOT NULL,
    "communityId" text NOT NULL,
    "sentType" text NOT NULL,
    "typeKey" text NOT NULL,
    "mappedTo" text NOT NULL
);
CREATE TABLE public.users (
    id text NOT NULL,
    "communityId" text NOT NULL,
    archived integer DEFAULT 0 NOT NULL,
    email text NOT NULL,
    "displayName" text NOT NULL,
    role text NOT NULL,
    "dutyGroupIds" text DEFAULT '[]'::text NOT NULL,
    "onCall" integer DEFAULT 0 NOT NULL,
    "dutyEndsAt" bigint
);
ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN id SET DEFAULT nextval('public.socket_io_attachments_id_seq'::regclass);
INSERT INTO public."alertEvents" VALUES
	('01a2e9b2-e476-737a-9370-0a5f05ba0fb4', 1, 'created', NULL, NULL, 1799074800000, NULL),
	('01a2e9b2-e476-737a-9370-0a5f05ba0fb4', 2, 'notified', NULL, NULL, 1799074800000, 'Told East.'),
	('01a2e9b2-e476-737a-9370-0a5f05ba0fb4', 3, 'taken', '1272cb67-f19c-4415-9983-43d7c0b7d0e0', 'Ana', 1799074800000, NULL),
	('01a2e9b2-e476-737a-9370-0a5f05ba0fb4', 4, 'closed', '1272cb67-f19c-4415-9983-43d7c0b7d0e0', 'Ana', 1799074800000, NULL),
	('01a2e9b2-e4ae-743f-b289-c81ae16065f8', 1, 'created', NULL, NULL, 1799074800000, NULL),
	('01a2e9b2-e4ae-743f-b289-c81ae16065f8', 2, 'notified', NULL, NULL, 1799074800000, 'Told East.'),
	('01a2e9b2-e4ae-743f-b289-c81ae16065f8', 3, 'taken', '51741ac9-4ec9-49e0-bda3-b08b34239d9e', 'Ben', 1799074800000, NULL),
	('01a2e9b2-e4cf-7496-b7dc-5cfdb3fb73b2', 1, 'created', NULL, NULL, 1799074800000, NULL),
	('01a2e9b2-e4cf-7496-b7dc-5cfdb3fb73b2', 2, 'notified', NULL, NULL, 1799074800000, 'Told East.'),
	('01a2e9b2-e4cf-7496-b7dc-5cfdb3fb73b2', 3, 'notified', NULL, NULL, 1799074815000, 'No phone confirmed it within 15 s. Told West.'),
	('01a2e9b2-e4cf-7496-b7dc-5cfdb3fb73b2', 4, 'notified', NULL, NULL, 1799074830000, 'No phone confirmed it within 15 s. Told North.'),
	('01a2e9b2-e4cf-7496-b7dc-5cfdb3fb73b2', 5, 'notified', NULL, NULL, 1799074845000, 'No phone confirmed it within 15 s. Told the managers.'),
	('01a2e9b2-e4cf-7496-b7dc-5cfdb3fb73b2', 6, 'reminded', NULL, NULL, 1799074860000, NULL);
INSERT INTO public."alertReferences" VALUES
	('849590c2-ef07-4a2d-8495-653023ff43a6'),
	('ee280674-dc9c-4e1c-8bfb-67f78d7032d5'),
	('51933908-a439-4ffd-aeeb-bb928bf674dd'),
	('6a74d0f8-0136-4e46-bad9-8e7f22477e73');
INSERT INTO public.alerts VALUES
	('01a2e9b2-e476-737a-9370-0a5f05ba0fb4', '935dca4d-90c2-4891-870f-2866b112e3ca', 'e7', 1799074800000, 1799074800000, NULL, '{"id":"01a2e9b2-e476-737a-9370-0a5f05ba0fb4","communityId":"935dca4d-90c2-4891-870f-2866b112e3ca","sourceEventId":"e7","externalDeviceId":"pendant-204-6","residentId":"ee280674-dc9c-4e1c-8bfb-67f78d7032d5","locationId":"51933908-a439-4ffd-aeeb-bb928bf674dd","groupId":"6a74d0f8-0136-4e46-bad9-8e7f22477e73","type":"fall","priority":"normal","state":"closed","ownerId":"1272cb67-f19c-4415-9983-43d7c0b7d0e0","ownerName":"Ana","escalationLevel":0,"notifiedUserIds":["1272cb67-f19c-4415-9983-43d7c0b7d0e0","51741ac9-4ec9-49e0-bda3-b08b34239d9e"],"receivedUserIds":[],"createdAt":"2027-01-04T15:00:00.000Z","takenAt":"2027-01-04T15:00:00.000Z","closedAt":"2027-01-04T15:00:00.000Z","lastReminderAt":"2027-01-04T15:00:00.000Z","takenReminders":0,"reasonId":"83f187bf-bdb4-4bc7-9db0-84703a6d4214","reasonLabel":"Assisted","notes":"Helped her up; told José O''Brien. ✓","residentName":"Edith Quillfeather","room":"204","locationLabel":"Room 204","careNoteFlag":false,"occurredAt":null,"detail":null,"version":4}', '{"circles":["6a74d0f8-0136-4e46-bad9-8e7f22477e73"],"untakenMs":0,"since":1799074800000,"remindFrom":1799074800000,"netAt":null,"resendAt":null,"pastLastLevel":false,"settledBy":"1272cb67-f19c-4415-9983-43d7c0b7d0e0"}'),
	('01a2e9b2-e4ae-743f-b289-c81ae16065f8', '935dca4d-90c2-4891-870f-2866b112e3ca', 'e8', 1799074800000, NULL, 1799075400000, '{"id":"01a2e9b2-e4ae-743f-b289-c81ae16065f8","communityId":"935dca4d-90c2-4891-870f-2866b112e3ca","sourceEventId":"e8","externalDeviceId":"pendant-204-6","residentId":"ee280674-dc9c-4e1c-8bfb-67f78d7032d5","locationId":"51933908-a439-4ffd-aeeb-bb928bf674dd","groupId":"6a74d0f8-0136-4e46-bad9-8e7f22477e73","type":"pull_cord","priority":"normal","state":"taken","ownerId":"51741ac9-4ec9-49e0-bda3-b08b34239d9e","ownerName":"Ben","escalationLevel":0,"notifiedUserIds":["1272cb67-f19c-4415-9983-43d7c0b7d0e0","51741ac9-4ec9-49e0-bda3-b08b34239d9e"],"receivedUserIds":[],"createdAt":"2027-01-04T15:00:00.000Z","takenAt":"2027-01-04T15:00:00.000Z","closedAt":null,"lastReminderAt":"2027-01-04T15:00:00.000Z","takenReminders":0,"reasonId":null,"reasonLabel":null,"notes":null,"residentName":"Edith Quillfeather","room":"204","locationLabel":"Room 204","careNoteFlag":false,"occurredAt":null,"detail":null,"version":3}', '{"circles":["6a74d0f8-0136-4e46-bad9-8e7f22477e73"],"untakenMs":0,"since":1799074800000,"remindFrom":1799074800000,"netAt":null,"resendAt":null,"pastLastLevel":false,"settledBy":null}'),
	('01a2e9b2-e4cf-7496-b7dc-5cfdb3fb73b2', '935dca4d-90c2-4891-870f-2866b112e3ca', 'still-open', 1799074800000, NULL, 1799074920000, '{"id":"01a2e9b2-e4cf-7496-b7dc-5cfdb3fb73b2","communityId":"935dca4d-90c2-4891-870f-2866b112e3ca","sourceEventId":"still-open","externalDeviceId":"pendant-204-6","residentId":"ee280674-dc9c-4e1c-8bfb-67f78d7032d5","locationId":"51933908-a439-4ffd-aeeb-bb928bf674dd","groupId":"6a74d0f8-0136-4e46-bad9-8e7f22477e73","type":"pendant","priority":"normal","state":"untaken","ownerId":null,"ownerName":null,"escalationLevel":0,"notifiedUserIds":["1272cb67-f19c-4415-9983-43d7c0b7d0e0","51741ac9-4ec9-49e0-bda3-b08b34239d9e","49e53b55-6e1b-4b15-b87a-f23d467b4c23","8f820159-ecd8-4f9d-81fd-5b9af126cf9e","80b12a25-caa3-46b6-82b2-74d324742e7c"],"receivedUserIds":[],"createdAt":"2027-01-04T15:00:00.000Z","takenAt":null,"closedAt":null,"lastReminderAt":"2027-01-04T15:01:00.000Z","takenReminders":0,"reasonId":null,"reasonLabel":null,"notes":null,"residentName":"Edith Quillfeather","room":"204","locationLabel":"Room 204","careNoteFlag":false,"occurredAt":null,"detail":null,"version":6}', '{"circles":["6a74d0f8-0136-4e46-bad9-8e7f22477e73","94868a60-f12c-4624-92db-f9224ed8d0ef","85f23a6c-a4c6-49cf-ad5a-7bf11f8c509d","managers","everyone"],"untakenMs":0,"since":1799074800000,"remindFrom":1799074860000,"netAt":null,"resendAt":null,"pastLastLevel":false,"settledBy":null}');
INSERT INTO public."auditLog" VALUES
	('01a2e9b2-e50c-7016-9707-322023151c26', '935dca4d-90c2-4891-870f-2866b112e3ca', 1799074800000, '80b12a25-caa3-46b6-82b2-74d324742e7c', 'handsets.create', '01a2e9b2-e50a-705d-b861-76e28edbe89a', 'label, dialNumber'),
	('01a2e9b2-e61d-761a-aa81-f4f97f8059d7', '935dca4d-90c2-4891-870f-2866b112e3ca', 1799074870000, '1272cb67-f19c-4415-9983-43d7c0b7d0e0', 'alert.view', '01a2e9b2-e476-737a-9370-0a5f05ba0fb4', NULL),
	('01a2e9b2-e628-74a0-972c-ae9843b68882', '935dca4d-90c2-4891-870f-2866b112e3ca', 1799074870000, '1272cb67-f19c-4415-9983-43d7c0b7d0e0', 'alert.view', '01a2e9b2-e4ae-743f-b289-c81ae16065f8', NULL),
	('01a2e9b2-e638-73d6-8e9d-d0c0f082890b', '935dca4d-90c2-4891-870f-2866b112e3ca', 1799074870000, '1272cb67-f19c-4415-9983-43d7c0b7d0e0', 'alert.view', '01a2e9b2-e4cf-7496-b7dc-5cfdb3fb73b2', NULL);
INSERT INTO public.communities VALUES
	('935dca4d-90c2-4891-870f-2866b112e3ca', 'Fictional Gardens', 'America/New_York', 60, 180, 2, 600, '911', 'b05039a7-ac4e-41e5-b022-6f79ca194d1e', '');
INSERT INTO public."conversationMembers" VALUES
	('c475cf33-a382-4073-9f69-35e3cc42e716', '1272cb67-f19c-4415-9983-43d7c0b7d0e0', 0, 0),
	('c475cf33-a382-4073-9f69-35e3cc42e716', '51741ac9-4ec9-49e0-bda3-b08b34239d9e', 0, 1);
INSERT INTO public.conversations VALUES
	('c475cf33-a382-4073-9f69-35e3cc42e716', '935dca4d-90c2-4891-870f-2866b112e3ca', 'WaFcXUg-uFewBfroiHDn85PruNI4tI4NZSFhy2TIMag', NULL, '["1272cb67-f19c-4415-9983-43d7c0b7d0e0","51741ac9-4ec9-49e0-bda3-b08b34239d9e"]', 1, 1799074800000);
INSERT INTO public.devices VALUES
	('849590c2-ef07-4a2d-8495-653023ff43a6', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'pendant-204-6', 'pendant-204-6', 'ee280674-dc9c-4e1c-8bfb-67f78d7032d5', '51933908-a439-4ffd-aeeb-bb928bf674dd', NULL);
INSERT INTO public."feedKeys" VALUES
	('f62b1d3f-7102-4d77-a018-e4cb5b260d96', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'Panel', 'JzkqkQUYYaWOHlfUfm7DqN9HC6pBgSdn7irv6FDNmiw', 1799074800000, NULL, NULL);
INSERT INTO public.groups VALUES
	('6a74d0f8-0136-4e46-bad9-8e7f22477e73', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'East', '["1272cb67-f19c-4415-9983-43d7c0b7d0e0","51741ac9-4ec9-49e0-bda3-b08b34239d9e"]', '["94868a60-f12c-4624-92db-f9224ed8d0ef","85f23a6c-a4c6-49cf-ad5a-7bf11f8c509d"]'),
	('94868a60-f12c-4624-92db-f9224ed8d0ef', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'West', '["49e53b55-6e1b-4b15-b87a-f23d467b4c23"]', '[]'),
	('85f23a6c-a4c6-49cf-ad5a-7bf11f8c509d', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'North', '["8f820159-ecd8-4f9d-81fd-5b9af126cf9e"]', '[]');
INSERT INTO public.handsets VALUES
	('01a2e9b2-e50a-705d-b861-76e28edbe89a', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'Desk', '555-0100');
INSERT INTO public.installation VALUES
	('serve');
INSERT INTO public.kysely_migration VALUES
	('001-records', '2027-01-06T06:32:23.496Z'),
	('002-alerts', '2027-01-06T06:32:23.592Z'),
	('003-messages-and-calls', '2027-01-06T06:32:23.656Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.locations VALUES
	('51933908-a439-4ffd-aeeb-bb928bf674dd', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'Room 204', 'room', NULL);
INSERT INTO public.messages VALUES
	('f645e241-10ba-4684-97ef-53b9590d2915', 'c475cf33-a382-4073-9f69-35e3cc42e716', 1, '1272cb67-f19c-4415-9983-43d7c0b7d0e0', 'm1', 'Need help in 204', 1799074800000, 0);
INSERT INTO public.reasons VALUES
	('83f187bf-bdb4-4bc7-9db0-84703a6d4214', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'Assisted');
INSERT INTO public.residents VALUES
	('ee280674-dc9c-4e1c-8bfb-67f78d7032d5', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'Edith', 'Quillfeather', '204', '6a74d0f8-0136-4e46-bad9-8e7f22477e73', 0, NULL);
INSERT INTO public.sessions VALUES
	('1UIPfPhAXWK8dR_1fOGCT7vzFTwPMXMMToFPY1M0ZHs', '80b12a25-caa3-46b6-82b2-74d324742e7c', 1800284400000),
	('Aoa_jqX2TalRozXF9otTI34uPx71ihlX0y_kBem_LOw', '1272cb67-f19c-4415-9983-43d7c0b7d0e0', 1800284400000),
	('8tWeyf2_v1zss9h_T-BLkjMH9RwlXWAfFn1Ninvxuhs', '51741ac9-4ec9-49e0-bda3-b08b34239d9e', 1800284400000),
	('IjKYIqfEbU7SoiBod-vkEqNzY4avJAOve06Mi1YKc_Q', '49e53b55-6e1b-4b15-b87a-f23d467b4c23', 1800284400000),
	('NGqE8yJHAJZ6hjsQp8sEKi34KVONFZqGk1gBydZpCG4', '8f820159-ecd8-4f9d-81fd-5b9af126cf9e', 1800284400000);
INSERT INTO public.users VALUES
	('80b12a25-caa3-46b6-82b2-74d324742e7c', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'person1@home.example', 'Morgan Manager', 'manager', '[]', 0, NULL),
	('1272cb67-f19c-4415-9983-43d7c0b7d0e0', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'person2@home.example', 'Ana', 'caregiver', '["6a74d0f8-0136-4e46-bad9-8e7f22477e73"]', 0, 1799082000000),
	('51741ac9-4ec9-49e0-bda3-b08b34239d9e', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'person3@home.example', 'Ben', 'caregiver', '["6a74d0f8-0136-4e46-bad9-8e7f22477e73"]', 0, 1799082000000),
	('49e53b55-6e1b-4b15-b87a-f23d467b4c23', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'person4@home.example', 'Cleo', 'caregiver', '["94868a60-f12c-4624-92db-f9224ed8d0ef"]', 0, 1799082000000),
	('8f820159-ecd8-4f9d-81fd-5b9af126cf9e', '935dca4d-90c2-4891-870f-2866b112e3ca', 0, 'person5@home.example', 'Dev', 'caregiver', '["85f23a6c-a4c6-49cf-ad5a-7bf11f8c509d"]', 0, 1799082000000);
SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, false);
ALTER TABLE ONLY public."alertEvents"
    ADD CONSTRAINT "alertEvents_key" PRIMARY KEY ("alertId", version);
ALTER TABLE ONLY public."alertReferences"
    ADD CONSTRAINT "alertReferences_pkey" PRIMARY KEY ("recordId");
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT "alerts_sourceEventId" UNIQUE ("communityId", "sourceEventId");
ALTER TABLE ONLY public."auditLog"
    ADD CONSTRAINT "auditLog_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."callLegs"
    ADD CONSTRAINT "callLegs_pkey" PRIMARY KEY ("userId");
ALTER TABLE ONLY public.communities
    ADD CONSTRAINT communities_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."conversationMembers"
    ADD CONSTRAINT "conversationMembers_key" PRIMARY KEY ("conversationId", "userId");
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_matchKey_key" UNIQUE ("matchKey");
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT conversations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT "devices_deviceKey" UNIQUE ("communityId", "deviceKey");
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."feedKeys"
    ADD CONSTRAINT "feedKeys_keyHash_key" UNIQUE ("keyHash");
ALTER TABLE ONLY public."feedKeys"
    ADD CONSTRAINT "feedKeys_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."feedLog"
    ADD CONSTRAINT "feedLog_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."feedLog"
    ADD CONSTRAINT "feedLog_sourceEventId" UNIQUE ("communityId", "sourceEventId");
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT groups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.handsets
    ADD CONSTRAINT handsets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public."hiddenMessages"
    ADD CONSTRAINT "hiddenMessages_key" PRIMARY KEY ("messageId", "userId");
ALTER TABLE ONLY public.installation
    ADD CONSTRAINT installation_pkey PRIMARY KEY (mode);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.locations
    ADD CONSTRAINT locations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_clientId" UNIQUE ("conversationId", "senderId", "clientId");
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_position UNIQUE ("conversationId", "position");
ALTER TABLE ONLY public.presence
    ADD CONSTRAINT presence_key PRIMARY KEY ("userId", "serverId");
ALTER TABLE ONLY public.reasons
    ADD CONSTRAINT reasons_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.residents
    ADD CONSTRAINT residents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.servers
    ADD CONSTRAINT servers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY ("tokenHash");
ALTER TABLE ONLY public.socket_io_attachments
    ADD CONSTRAINT socket_io_attachments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.troubles
    ADD CONSTRAINT troubles_key PRIMARY KEY ("communityId", cause);
ALTER TABLE ONLY public."typeMappings"
    ADD CONSTRAINT "typeMappings_pkey" PRIMARY KEY (id);
ALTER TABLE ONLY public."typeMappings"
    ADD CONSTRAINT "typeMappings_typeKey" UNIQUE ("communityId", "typeKey");
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX "alerts_communityId_closedAt" ON public.alerts USING btree ("communityId", "closedAt");
CREATE INDEX "alerts_communityId_createdAt" ON public.alerts USING btree ("communityId", "createdAt");
CREATE INDEX "alerts_dueAt" ON public.alerts USING btree ("dueAt") WHERE ("dueAt" IS NOT NULL);
CREATE INDEX "auditLog_communityId_at" ON public."auditLog" USING btree ("communityId", at);
CREATE INDEX "callLegs_callId" ON public."callLegs" USING btree ("callId");
CREATE INDEX "conversationMembers_userId" ON public."conversationMembers" USING btree ("userId");
CREATE INDEX "devices_communityId_outOfServiceUntil" ON public.devices USING btree ("communityId", "outOfServiceUntil");
CREATE INDEX "feedKeys_communityId" ON public."feedKeys" USING btree ("communityId");
CREATE INDEX "feedKeys_silenceDueAt" ON public."feedKeys" USING btree ("silenceDueAt");
CREATE INDEX "feedLog_communityId_at" ON public."feedLog" USING btree ("communityId", at);
CREATE INDEX "groups_communityId" ON public.groups USING btree ("communityId");
CREATE INDEX "handsets_communityId" ON public.handsets USING btree ("communityId");
CREATE INDEX "locations_communityId" ON public.locations USING btree ("communityId");
CREATE INDEX messages_undelivered ON public.messages USING btree ("conversationId", delivered, "position") WHERE (delivered = 0);
CREATE INDEX "presence_communityId" ON public.presence USING btree ("communityId");
CREATE INDEX "reasons_communityId" ON public.reasons USING btree ("communityId");
CREATE INDEX "residents_communityId" ON public.residents USING btree ("communityId");
CREATE INDEX "sessions_userId" ON public.sessions USING btree ("userId");
CREATE INDEX "signInCodes_userId" ON public."signInCodes" USING btree ("userId");
CREATE INDEX "users_communityId" ON public.users USING btree ("communityId");
CREATE INDEX "users_dutyEndsAt" ON public.users USING btree ("dutyEndsAt");
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT "alerts_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public."auditLog"
    ADD CONSTRAINT "auditLog_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public."conversationMembers"
    ADD CONSTRAINT "conversationMembers_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES public.conversations(id);
ALTER TABLE ONLY public."conversationMembers"
    ADD CONSTRAINT "conversationMembers_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.conversations
    ADD CONSTRAINT "conversations_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT "devices_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT "devices_locationId_fkey" FOREIGN KEY ("locationId") REFERENCES public.locations(id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT "devices_residentId_fkey" FOREIGN KEY ("residentId") REFERENCES public.residents(id);
ALTER TABLE ONLY public."feedKeys"
    ADD CONSTRAINT "feedKeys_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public."feedLog"
    ADD CONSTRAINT "feedLog_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public.groups
    ADD CONSTRAINT "groups_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public.handsets
    ADD CONSTRAINT "handsets_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public."hiddenMessages"
    ADD CONSTRAINT "hiddenMessages_messageId_fkey" FOREIGN KEY ("messageId") REFERENCES public.messages(id);
ALTER TABLE ONLY public."hiddenMessages"
    ADD CONSTRAINT "hiddenMessages_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.locations
    ADD CONSTRAINT "locations_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public.locations
    ADD CONSTRAINT "locations_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES public.groups(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_conversationId_fkey" FOREIGN KEY ("conversationId") REFERENCES public.conversations(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT "messages_senderId_fkey" FOREIGN KEY ("senderId") REFERENCES public.users(id);
ALTER TABLE ONLY public.reasons
    ADD CONSTRAINT "reasons_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public.residents
    ADD CONSTRAINT "residents_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public.residents
    ADD CONSTRAINT "residents_groupId_fkey" FOREIGN KEY ("groupId") REFERENCES public.groups(id);
ALTER TABLE ONLY public.residents
    ADD CONSTRAINT "residents_handsetId_fkey" FOREIGN KEY ("handsetId") REFERENCES public.handsets(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public."signInCodes"
    ADD CONSTRAINT "signInCodes_userId_fkey" FOREIGN KEY ("userId") REFERENCES public.users(id);
ALTER TABLE ONLY public.troubles
    ADD CONSTRAINT "troubles_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public."typeMappings"
    ADD CONSTRAINT "typeMappings_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT "users_communityId_fkey" FOREIGN KEY ("communityId") REFERENCES public.communities(id);
