import auth from './auth.json';
import checkIns from './checkIns.json';
import club from './club.json';
import common from './common.json';
import compliance from './compliance.json';
import errors from './errors.json';
import membership from './membership.json';
import metrics from './metrics.json';
import progress from './progress.json';
import reminders from './reminders.json';
import settings from './settings.json';
import squad from './squad.json';
import sync from './sync.json';
import taskAssignment from './taskAssignment.json';
import tasks from './tasks.json';
import templates from './templates.json';
import today from './today.json';

export const en = {
  auth,
  checkIns,
  club,
  common,
  compliance,
  errors,
  membership,
  metrics,
  progress,
  reminders,
  settings,
  squad,
  sync,
  taskAssignment,
  tasks,
  templates,
  today,
};
