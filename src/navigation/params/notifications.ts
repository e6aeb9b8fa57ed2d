export type NotificationsParamList = {
  Inbox: undefined;
  NotificationSettings: undefined;
};
