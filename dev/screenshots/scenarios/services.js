const {
  createDetailStates,
  createListStates,
  createScenarios,
  pressInOrder,
  scrollToEnd,
} = require('../scenarioBuilders');

const login = 'administrator';

module.exports = [
  ...createScenarios(
    { name: 'professionals', login, path: '/professionals' },
    {
      ...createListStates('/professionals'),
      edit: { login: 'member', path: '/professionals/edit' },
    },
  ),
  ...createScenarios(
    { name: 'matrimony', login, path: '/matrimony' },
    {
      ...createListStates('/matrimony/search'),
      filters: pressInOrder('matrimony.filters'),
      profiles: { path: '/matrimony?section=profiles' },
      'no-profiles': { login: 'member', path: '/matrimony?section=profiles' },
      edit: { path: '/matrimony/31/edit' },
      new: { path: '/matrimony/new', interact: scrollToEnd },
    },
  ),
  ...createScenarios(
    { name: 'interests', login, path: '/matrimony?section=interests' },
    createListStates('/matrimony/interests'),
  ),
  ...createScenarios(
    { name: 'match', login, path: '/matrimony/30' },
    { ...createDetailStates('/matrimony/profiles/30'), preview: { path: '/matrimony/31' } },
  ),
];
