import type { Attachment, ListFilter } from '@paraphe/schema';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Accounts: undefined;
  Approvals: { listFilter: ListFilter };
  Alerts: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: undefined;
  AccountDetail: { accountId: string };
  /** `alertId` is the alert of the notification that opened the order. */
  OrderDetail: { orderId: string; alertId?: string };
  AttachmentViewer: { attachment: Attachment };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;
