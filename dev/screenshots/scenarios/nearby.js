const { createListStates, createScenarios, pressInOrder } = require('../scenarioBuilders');

const contextOptions = {
  permissions: ['geolocation'],
  geolocation: { latitude: 26.92, longitude: 75.79 },
};

module.exports = createScenarios(
  { name: 'nearby', login: 'administrator', path: '/nearby', contextOptions },
  {
    ...createListStates('/members/nearby'),
    permission: { contextOptions: {} },
    denied: { contextOptions: {}, interact: pressInOrder('nearby.useLocation') },
  },
);
