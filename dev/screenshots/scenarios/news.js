const {
  createDeniedState,
  createDetailStates,
  createListStates,
  createScenarios,
  pressInOrder,
  scrollToEnd,
} = require('../scenarioBuilders');

const login = 'administrator';

module.exports = [
  ...createScenarios(
    { name: 'news', login, path: '/news' },
    { ...createListStates('/posts(/upcoming)?'), end: scrollToEnd },
  ),
  ...createScenarios(
    { name: 'post', login, path: '/posts/7' },
    {
      ...createDetailStates('/posts(/7)?'),
      end: scrollToEnd,
      menu: pressInOrder('common.moreActions'),
      photo: (driver) => driver.pressControl('photos.numbered', { position: 1, total: 1 }),
      answered: { path: '/posts/3', interact: pressInOrder('news.answers.attending') },
      edit: { path: '/posts/7/edit' },
      new: { path: '/posts/new' },
      'calendar-denied': createDeniedState('news.addToCalendar'),
    },
  ),
  ...createScenarios(
    { name: 'attendees', login, path: '/posts/7/attendees' },
    createListStates('/posts/7/rsvps'),
  ),
  ...createScenarios(
    { name: 'notifications', login: 'member', path: '/notifications' },
    createListStates('/notifications'),
  ),
];
