import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

type ActivityStatus = {
  setId: string;
  createdAt: number;
  isDismissed: boolean;
};

/** `contentJson` is a `LiveCountdownContent`, decoded by `CountdownContent` in Swift. */
export interface Spec extends TurboModule {
  isEnabled(): Promise<boolean>;
  getStatus(): Promise<ActivityStatus | null>;
  start(setId: string, endsAt: number, contentJson: string): Promise<void>;
  update(setId: string, endsAt: number, contentJson: string): Promise<void>;
  end(): Promise<void>;
  /** Starts emitting `onEnabledChange`. */
  observeEnablement(): void;
  readonly onEnabledChange: CodegenTypes.EventEmitter<boolean>;
}

/** Null on Android, which has no ActivityKit. */
export default TurboModuleRegistry.get<Spec>("LiveCountdown");
