const { createDetailStates, createListStates, createScenarios } = require('../scenarioBuilders');

const MEMBER_FILE = `Name,Mobile,DOB,Ward
Kamla Devi,900000001,14/08/1968,4
Sanjay Goyal,9000030001,31/02/1975,4
Asha Mittal,9000030002,20/01/1980,7
Asha Mittal,9000030002,20/01/1980,7`;

module.exports = [
  ...createScenarios(
    { name: 'family', login: 'member', path: '/family' },
    {
      ...createDetailStates('/me/family'),
      invitation: { login: 'representative' },
      edit: { path: '/family/edit' },
      relative: { path: '/family/relative' },
      invite: { path: '/family/invite' },
    },
  ),
  ...createScenarios(
    { name: 'member-list', login: 'administrator', path: '/admin/member-list' },
    createListStates('/admin/imported-members'),
  ),
  ...createScenarios(
    { name: 'member-import', login: 'administrator', path: '/admin/member-list/import' },
    {
      preview: (driver) =>
        driver.chooseFile('memberList.chooseFile', {
          name: 'Members.csv',
          mimeType: 'text/csv',
          buffer: Buffer.from(MEMBER_FILE),
        }),
    },
  ),
];
