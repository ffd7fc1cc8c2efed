const { createListStates, createScenarios, pressInOrder } = require('../scenarioBuilders');

const login = 'administrator';

module.exports = [
  { name: 'admin', login, path: '/admin' },
  ...createScenarios(
    { name: 'admin-reports', login, path: '/admin/reports' },
    createListStates('/admin/reports'),
  ),
  { name: 'admin-members', login, path: '/admin/members' },
  { name: 'admin-member', login, path: '/admin/members/3' },
  { name: 'admin-member-edit', login, path: '/admin/members/3/edit' },
  { name: 'admin-activity', login, path: '/admin/activity' },
  ...createScenarios(
    { name: 'admin-gotras', login, path: '/admin/gotras' },
    { spellings: ({ page }) => page.getByText('Goel').click() },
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
