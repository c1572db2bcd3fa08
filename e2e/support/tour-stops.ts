/** A place in the app, and the places that it leads to. */
export interface Stop {
  /** A route, or for a sheet its title. */
  name: string;
  kind: 'screen' | 'sheet';
  title: string;
  /** The button that leads here: its name's first words, or a pattern. A tab's root has none. */
  button?: string | RegExp;
  next: Stop[];
}

const screen = (name, button, title, next = []): Stop => ({
  name,
  kind: 'screen',
  title,
  button,
  next,
});
const tab = (name, next) => screen(name, undefined, name, next);
const row = (name, title, next = []) => screen(name, title, title, next);
const sheet = (button, title = button): Stop => ({
  ...screen(title, button, title),
  kind: 'sheet',
});

const SETTINGS = row('Settings', 'Settings', [
  row('Retention', 'Keep History'),
  screen('ImportReport', 'App Privacy Reports', 'Import Report'),
  screen('Backup', 'Back Up', 'Backup', [sheet('Undo the last restore', 'Restore')]),
  screen('Feedback', 'Send Feedback', 'Feedback'),
  row('Privacy', 'Privacy'),
  row('Licences', 'Licences', [screen('Licence', /DB-IP/, 'Licence')]),
]);

/** `name` is that of an app, a Wi-Fi network, a profile and a group. */
export const tabsFor = ({ name, host }): Stop[] => [
  tab('Dashboard', [
    sheet('Source'),
    screen('Upgrade', /\d h\b/, 'Upgrade'),
    screen('News', /^Show \d+ apps/, 'New Trackers'),
    screen('Companies', 'Show all', 'Companies', [row('CompanyDetail', 'Google')]),
    row('Activity', 'Activity', [
      sheet(host, 'Connection'),
      sheet('App:', 'App'),
      sheet('Category'),
      screen('CheckDomain', 'Check a domain', 'Check a Domain', [sheet('App'), sheet('Network')]),
    ]),
    row('Reports', 'Reports', [screen('UsageTotals', /^All \d+ apps/, 'app')]),
    SETTINGS,
  ]),
  tab('Apps', [
    row('AppDetail', name, [
      sheet('Edit', 'Edit App'),
      screen('Repair', 'This app isn’t working', 'Fix'),
    ]),
  ]),
  tab('Map', [row('Place', 'United States'), sheet('Home Country')]),
  tab('Shield', [
    row('DomainBlocks', 'Domain Blocks', [sheet('Add', 'Block a Domain')]),
    row('Allowlist', 'Allowlist', [sheet('Add', 'Allow a Domain')]),
    row('NeededDomains', 'Needed Domains'),
    row('SafariBlocker', 'Safari Blocker'),
    row('BrowserReport', 'Browser Report', [sheet('Browser')]),
    row('ProtectionReport', 'Protection Report'),
  ]),
  tab('Control', [
    row('Profiles', 'Profiles', [row('ProfileEditor', name, [sheet('Choose apps', 'Apps')])]),
    row('Groups', 'Groups', [
      row('GroupEditor', name, [
        sheet(/^All \d+ domains/, 'Domains'),
        sheet('Type or paste', 'Add Domains'),
        sheet('Choose from seen domains', 'Seen Domains'),
      ]),
    ]),
    row('Limits', 'Limits', [
      screen('LimitEditor', name, 'Limit', [
        sheet('App ', 'App'),
        sheet('Billing Day'),
        sheet('Applies In'),
      ]),
    ]),
    row('Networks', 'Networks', [
      sheet('Add Wi-Fi network', 'Add Wi-Fi Network'),
      sheet('All Hotspots'),
      row('NetworkDetail', name, [sheet('Profile'), sheet('Rename', 'Rename Network')]),
    ]),
    row('Schedules', 'Schedules', [
      screen('ScheduleEditor', 'Silence', 'Schedule', [sheet('Group')]),
    ]),
    screen('Travel', 'Travel setup is on', 'Travel', [
      screen('TravelSetup', 'Edit', 'Travel Setup'),
    ]),
  ]),
];

export const CANNOT_FILTER = screen('CannotFilter', /See what works/, 'Filtering');
