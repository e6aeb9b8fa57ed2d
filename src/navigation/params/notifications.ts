export type NotificationsParamList = object;
