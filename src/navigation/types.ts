import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ShowSummary } from "../models/protocol";

export type MemberTabParamList = {
  Shows: undefined;
  /** `stageId` names the card to scroll to. */
  Run: { stageId?: string } | undefined;
  /** `stageId` names the stage to select. */
  Order: { stageId?: string } | undefined;
  Screens: undefined;
  Emergency: undefined;
};

type SignedOutParamList = {
  Unpaired: undefined;
  Welcome: undefined;
  EnterPairCode: undefined;
  SignIn: undefined;
  /** `sentAtMs` is on the device's clock, and absent for an earlier request's code. */
  SignInCode: { email: string; sentAtMs?: number };
};

type MemberParamList = {
  MemberTabs: NavigatorScreenParams<MemberTabParamList> | undefined;
  ActionQueue: undefined;
  AdjustTime: { stageId: string; setId: string };
  HoldShow: undefined;
  MoveScreens: undefined;
  PairScreen: undefined;
  ScreenDetails: { screenId: string };
  CueSheet: { stageId: string };
  HelpInbox: undefined;
  Settings: undefined;
  About: undefined;
  ImportOrder: { showId: string };
  Activity: { showId: string };
  Report: { showId: string };
  NewShow: undefined;
  EditShow: { showId: string };
  ShowMenu: { show: ShowSummary };
  DuplicateShow: { show: ShowSummary };
  OrderMenu: { showId: string; stageId: string };
  ShiftTimes: { showId: string; stageId: string };
  /** Without `setId` the form adds a set. */
  SetForm: { stageId: string; setId?: string };
};

type PairedScreenParamList = {
  Display: undefined;
};

export type RootStackParamList = SignedOutParamList &
  MemberParamList &
  PairedScreenParamList & {
    FreeTimer: undefined;
  };

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof MemberTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<MemberTabParamList, Name>,
    RootScreenProps<"MemberTabs">
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
