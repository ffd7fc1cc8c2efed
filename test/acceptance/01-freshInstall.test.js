import { screen } from '@testing-library/react-native';

import { expectText, fillField, launchApp, pressControl } from '../support/app';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('a new member who signs up in Hindi reaches the Pending screen in Hindi', async () => {
  await launchApp(server);

  await pressControl('हिन्दी', 'radio');
  await fillField('मोबाइल नंबर', '९०००० ०००१२');
  await pressControl('कोड भेजें');
  await screen.findByText('कोड लिखें');
  await fillField('6 अंकों का कोड', server.readCode('9000000012'));

  await fillField('पूरा नाम', 'सुनीता अग्रवाल');
  await pressControl('महिला', 'radio');
  await fillField('जन्म तिथि', '14081968');
  await fillField('पिता का नाम', 'रामनिवास अग्रवाल');
  await pressControl('गोत्र');
  await fillField('गोत्र लिखें', 'गर्ग');
  await pressControl('“गर्ग” ही रखें');
  await pressControl('शहर और राज्य');
  await fillField('शहर या गाँव का नाम लिखें', 'अजमे');
  await pressControl('अजमेर');
  await pressControl('आगे बढ़ें');

  await pressControl(/समाज के नियम/, 'checkbox');
  await pressControl('स्वीकृति के लिए भेजें');

  await expectText('स्वीकृति की प्रतीक्षा है');
});
