import type { Screens } from '../navigation/routes';
import { ControlScreen } from './control-screen';
import { GroupEditor } from './groups/group-editor';
import { GroupsScreen } from './groups/groups-screen';
import { LimitEditor } from './limits/limit-editor';
import { LimitsScreen } from './limits/limits-screen';
import { NetworkDetailScreen } from './networks/network-detail-screen';
import { NetworksScreen } from './networks/networks-screen';
import { ProfileEditor } from './profiles/profile-editor';
import { ProfilesScreen } from './profiles/profiles-screen';
import { ScheduleEditor } from './schedules/schedule-editor';
import { SchedulesScreen } from './schedules/schedules-screen';
import { TravelScreen } from './travel/travel-screen';
import { TravelSetupScreen } from './travel/travel-setup-screen';

/** Without an id, an editor makes a new record. */
type Edited = { id: string } | undefined;

export type ControlRoutes = {
  Control: undefined;
  Profiles: undefined;
  ProfileEditor: Edited;
  Groups: undefined;
  GroupEditor: Edited;
  Limits: undefined;
  LimitEditor: Edited;
  Networks: undefined;
  NetworkDetail: { id: string };
  Schedules: undefined;
  ScheduleEditor: Edited;
  Travel: undefined;
  TravelSetup: undefined;
};

export const controlScreens: Screens<ControlRoutes> = {
  Control: ControlScreen,
  Profiles: ProfilesScreen,
  ProfileEditor,
  Groups: GroupsScreen,
  GroupEditor,
  Limits: LimitsScreen,
  LimitEditor,
  Networks: NetworksScreen,
  NetworkDetail: NetworkDetailScreen,
  Schedules: SchedulesScreen,
  ScheduleEditor,
  Travel: TravelScreen,
  TravelSetup: TravelSetupScreen,
};
