import { expectNoText, expectText, launchApp } from '../support/app';
import { setUpServer } from '../support/server';

const server = setUpServer();

test('with location denied, Nearby lists members of the same city with a message', async () => {
  await server.createMember({ name: 'Bharat Garg', city: 'जयपुर' });
  await launchApp(server, {
    caller: await server.createMember(),
    path: '/nearby',
    configureAdapters: ({ location }) => location.getPermission.mockResolvedValue('denied'),
  });

  await expectText("Aangan isn't allowed to use your location. Showing members in Jaipur instead.");
  await expectText('Bharat Garg');
  await expectNoText('Yamini Oberoi');
});
