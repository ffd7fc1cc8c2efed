import account from './account.json';
import association from './association.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import facilities from './facilities.json';
import families from './families.json';
import gotras from './gotras.json';
import matrimony from './matrimony.json';
import memberImports from './memberImports.json';
import members from './members.json';
import moderation from './moderation.json';
import nearby from './nearby.json';
import news from './news.json';
import notifications from './notifications.json';
import photos from './photos.json';
import professionals from './professionals.json';
import safety from './safety.json';

export const ENGLISH_RESOURCES = [
  account,
  association,
  auth,
  chat,
  common,
  facilities,
  families,
  gotras,
  matrimony,
  memberImports,
  members,
  moderation,
  nearby,
  news,
  notifications,
  photos,
  professionals,
  safety,
];
