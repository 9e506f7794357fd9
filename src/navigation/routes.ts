import type { PlusFeature } from '../stores/subscription/tiers';
import type { Side } from '../types/records';
import type { MediaFilter } from '../types/summaries';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The capture target. Without a Check, the first capture creates one. */
export interface LiveViewParams {
  checkId?: string;
  side?: Side;
}

export type ParamsByRouteName = {
  Welcome: undefined;
  FirstProfile: undefined;
  Home: undefined;
  /** `liveView` is passed on to Live View after a successful check. */
  Connect: { liveView?: LiveViewParams };
  LiveView: LiveViewParams;
  /** An `isNew` Check is discarded when it is left untouched. */
  CheckDetail: { checkId: string; side?: Side; isNew?: boolean };
  /** Swipes through the media that match `filter`. */
  MediaViewer: { mediaId: string; filter: MediaFilter };
  Library: undefined;
  Annotate: { mediaId: string };
  Compare: { profileId: string; side?: Side; checkId?: string };
  Narrate: { mediaId: string };
  Report: { checkId: string };
  Settings: undefined;
  LinkDevice: undefined;
  Profiles: undefined;
  RecentlyDeleted: undefined;
  Legal: { document: 'privacy' | 'terms' };
  Licenses: undefined;
  Upgrade: { feature?: PlusFeature };
};

export type ScreenProps<Name extends keyof ParamsByRouteName> =
  NativeStackScreenProps<ParamsByRouteName, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ParamsByRouteName {}
  }
}
