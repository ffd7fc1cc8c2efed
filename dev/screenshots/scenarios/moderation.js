const { createListStates, createScenarios, pressInOrder } = require('../scenarioBuilders');

const login = 'administrator';

module.exports = [
  { name: 'admin', login, path: '/admin' },
  ...createScenarios(
    { name: 'admin-gotras', login, path: '/admin/gotras' },
    { spellings: pressInOrder('Goyal · Goel · गोयल') },
  ),
  ...createScenarios(
    { name: 'admin-applicants', login, path: '/admin/applicants' },
    createListStates('/admin/applicants'),
  ),
  ...createScenarios(
    { name: 'admin-applicant', login, path: '/admin/applicants/4' },
    { reject: pressInOrder('admin.reject') },
  ),
];
