import acts from './acts.json';
import auth from './auth.json';
import buildings from './buildings.json';
import clientRequests from './clientRequests.json';
import common from './common.json';
import company from './company.json';
import departments from './departments.json';
import device from './device.json';
import errors from './errors.json';
import faults from './faults.json';
import imports from './imports.json';
import jobs from './jobs.json';
import media from './media.json';
import meters from './meters.json';
import more from './more.json';
import notices from './notices.json';
import quotes from './quotes.json';
import plans from './plans.json';
import reminders from './reminders.json';
import reports from './reports.json';
import schedule from './schedule.json';
import templates from './templates.json';
import uploads from './uploads.json';
import users from './users.json';
import visits from './visits.json';
import workspace from './workspace.json';
import writeActions from './writeActions.json';

export const es = {
  acts,
  auth,
  buildings,
  clientRequests,
  common,
  company,
  departments,
  device,
  errors,
  faults,
  imports,
  jobs,
  media,
  meters,
  more,
  notices,
  quotes,
  plans,
  reminders,
  reports,
  schedule,
  templates,
  uploads,
  users,
  visits,
  workspace,
  writeActions,
};
