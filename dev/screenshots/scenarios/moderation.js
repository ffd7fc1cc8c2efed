const {
  createDetailStates,
  createListStates,
  createScenarios,
  pressInOrder,
  scrollToEnd,
} = require('../scenarioBuilders');

function createAdminScenarios(name, path, states) {
  return createScenarios({ name, login: 'administrator', path }, states);
}

module.exports = [
  ...createAdminScenarios('admin', '/admin', {
    ...createDetailStates('/admin/summary'),
    forbidden: { login: 'member' },
  }),
  ...createAdminScenarios('admin-reports', '/admin/reports', createListStates('/admin/reports')),
  ...createAdminScenarios('admin-members', '/admin/members', createListStates('/admin/members')),
  ...createAdminScenarios('admin-member', '/admin/members/3', {
    ...createDetailStates('/admin/members/3'),
    end: scrollToEnd,
    edit: { path: '/admin/members/3/edit' },
  }),
  ...createAdminScenarios('admin-roles', '/admin/roles', {
    ...createDetailStates('/admin/members'),
    member: { path: '/admin/roles/3' },
    new: { path: '/admin/roles/new' },
  }),
  ...createAdminScenarios(
    'admin-activity',
    '/admin/activity',
    createListStates('/admin/audit-entries'),
  ),
  ...createAdminScenarios('admin-gotras', '/admin/gotras', {
    ...createListStates('/admin/gotras'),
    spellings: ({ page }) => page.getByText('Goel').click(),
  }),
  ...createAdminScenarios(
    'admin-applicants',
    '/admin/applicants',
    createListStates('/admin/applicants'),
  ),
  ...createAdminScenarios('admin-applicant', '/admin/applicants/4', {
    ...createDetailStates('/admin/members/4'),
    reject: pressInOrder('admin.reject'),
  }),
];
