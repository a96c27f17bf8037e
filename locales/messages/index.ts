import { appLock } from './appLock';
import { backup } from './backup';
import { capture } from './capture';
import { common } from './common';
import { csv } from './csv';
import { damage } from './damage';
import { dates } from './dates';
import { deadlines } from './deadlines';
import { deletion } from './deletion';
import { detail } from './detail';
import { disclaimer } from './disclaimer';
import { errors } from './errors';
import { exportSheet } from './exportSheet';
import { failure } from './failure';
import { filter } from './filter';
import { list } from './list';
import { notifications } from './notifications';
import { pages } from './pages';
import { pdf } from './pdf';
import { privacy } from './privacy';
import { receipt } from './receipt';
import { reports } from './reports';
import { restore } from './restore';
import { review } from './review';
import { reviewFields } from './reviewFields';
import { selection } from './selection';
import { settings } from './settings';
import { tabs } from './tabs';
import { tags } from './tags';
import { upcoming } from './upcoming';
import { upgrade } from './upgrade';
import { validation } from './validation';

export const MESSAGE_GROUPS = {
  appLock,
  backup,
  capture,
  common,
  csv,
  damage,
  dates,
  deadlines,
  deletion,
  detail,
  disclaimer,
  errors,
  exportSheet,
  failure,
  filter,
  list,
  notifications,
  pages,
  pdf,
  privacy,
  receipt,
  reports,
  restore,
  review,
  reviewFields,
  selection,
  settings,
  tabs,
  tags,
  upcoming,
  upgrade,
  validation,
};
