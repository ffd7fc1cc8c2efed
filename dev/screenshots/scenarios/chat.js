const { createListStates, createScenarios, pressInOrder } = require('../scenarioBuilders');

const login = 'administrator';

module.exports = [
  ...createScenarios(
    { name: 'chat', login, path: '/chat' },
    { ...createListStates('/conversations'), new: pressInOrder('chat.new') },
  ),
  ...createScenarios(
    { name: 'conversation', login, path: '/conversations/3' },
    {
      ...createListStates('/conversations/3/messages'),
      async offline(driver) {
        await driver.disconnectNetwork();
        await driver.waitForText('chat.offlineBanner');
        await driver.fillField('chat.placeholder', 'See you on Thursday.');
        await driver.pressControl('chat.send');
      },
      actions: pressInOrder('ज़रूर। उसे गुरुवार को भवन में मिलने के लिए कहिए।'),
    },
  ),
  { name: 'report', login, path: '/report?targetType=user&targetId=2&memberId=2' },
  ...createScenarios({ name: 'blocked', login, path: '/blocked' }, createListStates('/me/blocks')),
];
