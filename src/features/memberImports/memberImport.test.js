import { fireEvent, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';

import { PYTHON_PATH } from '../../../dev/scripts/processes';
import { expectText, fillField, launchApp, pressControl } from '../../../test/support/app';
import { createDataUri } from '../../../test/support/fakeAdapters';
import { setUpServer } from '../../../test/support/server';

const server = setUpServer();
const WORKBOOK_SCRIPT = `
import datetime, io, sys, openpyxl
workbook, output_buffer = openpyxl.Workbook(), io.BytesIO()
workbook.active.append(["Name", "Mobile No.", "Sex", "DOB", "Father", "Gotra", "City", "State"])
for phone in range(9200000000, 9200004000):
    workbook.active.append(["Kamla Mittal", phone, "F", datetime.date(1968, 8, 14), "Gopal", "Garg", "Kota", "Rajasthan"])
workbook.save(output_buffer)
sys.stdout.buffer.write(output_buffer.getvalue())
`;

async function chooseFile(content) {
  await launchApp(server, {
    caller: server.administrator,
    path: '/admin/member-list/import',
    configureAdapters: ({ files }) =>
      files.pickDocument.mockResolvedValue({ uri: createDataUri(content), name: 'Members' }),
  });
  await pressControl('Choose a file');
}

test('a person from a 4,000-row workbook signs up prefilled, is approved in bulk and links a family', async () => {
  await chooseFile(execFileSync(PYTHON_PATH, ['-c', WORKBOOK_SCRIPT]));
  await pressControl('Import 4,000 people');
  await screen.findByText('The list has been imported.');
  screen.unmount();

  const caller = await server.createAccount('9200000123');
  await launchApp(server, { caller });
  await fillField('Full name', 'कमला मित्तल');
  fireEvent(screen.getByLabelText('Full name'), 'blur');
  await screen.findByDisplayValue('14 / 08 / 1968');
  await pressControl('Continue');
  await pressControl(/I accept/, 'checkbox');
  await pressControl('Send for approval');
  await screen.findByText('Waiting for approval');
  screen.unmount();

  await launchApp(server, { caller: server.administrator, path: '/admin/applicants' });
  await pressControl('Approve 1 on your list');
  await screen.findByText('Nobody is waiting');
  screen.unmount();

  await launchApp(server, { caller, path: '/family' });
  await pressControl('Create my family');
  await fillField('Family name', 'Mittal family');
  await pressControl('Create my family');
  await pressControl('Invite a member');
  await pressControl('Yamini Oberoi');
  await pressControl('Sister', 'radio');
  await screen.findByText(/Invited/);
  screen.unmount();

  await launchApp(server, { caller: server.administrator, path: '/family' });
  await pressControl('Accept');
  await pressControl('कमला मित्तल');
  await screen.findByText(/Garg gotra/);
  await expectText('Sister of कमला');
});

test('a bad row is shown with its cause', async () => {
  await chooseFile('Name,Mobile\nAnil,9.19E+11');
  await expectText(/9.19E\+11 has lost digits/);
});

test('a file that is not UTF-8 gets advice on saving it', async () => {
  await chooseFile(Buffer.from('\uFEFFName,Mobile', 'utf16le'));
  await expectText(/CSV UTF-8/);
});
