const { createDeniedState, createScenarios, pressInOrder } = require('../scenarioBuilders');

async function fillIdentity(driver) {
  await driver.fillField('profile.name', 'सुनीता अग्रवाल');
  await driver.pressControl('genders.female');
  await driver.fillField('profile.dob', '14081968');
  await driver.fillField('profile.fatherName', 'रामनिवास अग्रवाल');
  await driver.pressControl('gotras.gotra');
  await driver.page
    .getByText(/^(Garg|गर्ग)$/)
    .first()
    .click();
  await driver.pressControl('places.cityAndState');
  await driver.page.getByText(/^(Jaipur|जयपुर)$/).click();
}

function createRefusedCodeState(body, status) {
  return async (driver) => {
    await driver.replaceResponse('/auth/verify', body, status);
    await driver.fillField('auth.codeLabel', '482917');
  };
}

module.exports = [
  ...createScenarios(
    { name: 'sign-in', path: '/' },
    {
      async invalid(driver) {
        await driver.fillField('auth.mobileNumber', '90000 0001');
        await driver.pressControl('auth.sendCode');
      },
    },
  ),
  ...createScenarios(
    { name: 'code', path: '/code?phone=9000000012' },
    {
      incorrect: createRefusedCodeState({ code: 'code_incorrect', remainingAttemptCount: 4 }, 400),
      suspended: createRefusedCodeState({ code: 'account_suspended' }, 403),
    },
  ),
  ...createScenarios(
    { name: 'setup', login: 'unregistered', path: '/' },
    {
      filled: fillIdentity,
      invalid: pressInOrder('common.continue'),
      'photo-source': pressInOrder('photos.add'),
      'camera-denied': createDeniedState('photos.add', 'photos.camera'),
      async city(driver) {
        await driver.pressControl('places.cityAndState');
        await driver.fillField('places.searchPlaceholder', 'Aurang');
      },
      async 'upload-failed'(driver) {
        await driver.replaceResponse('/media', { code: 'network_error' }, 503);
        await driver.pressControl('photos.add');
        await driver.choosePhoto();
      },
      async privacy(driver) {
        await fillIdentity(driver);
        await driver.pressControl('common.continue');
      },
    },
  ),
  { name: 'application-pending', login: 'pending', path: '/' },
  { name: 'application-rejected', login: 'rejected', path: '/' },
  { name: 'community-rules', path: '/community-rules' },
  { name: 'privacy-notice', path: '/privacy-notice' },
  { name: 'about', path: '/about' },
  { name: 'change-phone', login: 'member', path: '/change-phone' },
  { name: 'not-found', path: '/unknown' },
];
