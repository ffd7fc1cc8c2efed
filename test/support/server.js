import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { uploadFileWithFetch } from '../../dev/browser/browserFiles';
import { signInCaller } from '../../dev/scripts/httpCaller';
import {
  findFreePort,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  startService,
} from '../../dev/scripts/processes';
import { PHOTO_URI } from './fakeAdapters';

const CODE_PATTERN = /\d{6}/;
const DEFAULT_PROFILE = {
  name: 'Anil Agrawal',
  gender: 'male',
  dob: '1971-03-02',
  city: 'Jaipur',
  state: 'IN-RJ',
  gotra: 'Bansal',
  fatherName: 'Mohan Lal',
  language: 'en',
  hasAcceptedTerms: true,
};

/** The production server on an empty database, with an SMS gateway on loopback. */
class TestServer {
  smsMessages = [];
  isSmsGatewayAvailable = true;
  lastPhone = 9100000000;

  async start() {
    this.smsGateway = http.createServer((request, response) => {
      const [, phone, message] = request.url.split('/');
      this.smsMessages.push({ phone, text: decodeURIComponent(message) });
      response.writeHead(this.isSmsGatewayAvailable ? 200 : 502).end();
    });
    await once(this.smsGateway.listen(0, '127.0.0.1'), 'listening');
    this.env = {
      AANGAN_DATA_DIRECTORY: fs.mkdtempSync(path.join(os.tmpdir(), 'aangan-test-')),
      AANGAN_SECRET_KEY: randomBytes(32).toString('hex'),
      AANGAN_SMS_GATEWAY_URL: `http://127.0.0.1:${this.smsGateway.address().port}/{phone}/{message}`,
      AANGAN_CONTACT_PHONE: '9000000000',
    };
    await this.runCommand('migrate');
    const port = await findFreePort();
    this.apiUrl = `http://127.0.0.1:${port}`;
    this.service = await startService({
      command: PYTHON_PATH,
      commandArguments: ['-m', 'aangan', 'serve', '--port', port],
      cwd: SERVER_DIRECTORY,
      env: this.env,
      healthUrl: `${this.apiUrl}/health`,
    });
    this.administrator = await this.createApplicant({
      name: 'Yamini Oberoi',
      gender: 'female',
      gotra: 'Tayal',
      city: 'Surat',
      state: 'IN-GJ',
    });
    await this.runCommand('grant-admin', this.administrator.phone);
  }

  async stop() {
    await this.service.stop();
    this.smsGateway.close();
    fs.rmSync(this.env.AANGAN_DATA_DIRECTORY, { recursive: true });
  }

  runCommand(...commandArguments) {
    return promisify(execFile)(PYTHON_PATH, ['-m', 'aangan', ...commandArguments], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...this.env },
    });
  }

  /** Returns the last SMS to `phone` that matches `pattern`. A job can send others at any time. */
  findSms(phone, pattern = CODE_PATTERN) {
    return this.smsMessages.findLast((sms) => sms.phone === phone && pattern.test(sms.text))?.text;
  }

  readCode(phone) {
    return this.findSms(phone).match(CODE_PATTERN)[0];
  }

  allocatePhone() {
    this.lastPhone += 1;
    return String(this.lastPhone);
  }

  createAccount(phone = this.allocatePhone()) {
    return signInCaller(this, phone);
  }

  async createApplicant({ phone, ...profileFields } = {}) {
    const caller = await this.createAccount(phone);
    await caller.sendRequest('POST', '/me', { ...DEFAULT_PROFILE, ...profileFields });
    return caller;
  }

  publishPost(fields) {
    return this.administrator.sendRequest('POST', '/posts', {
      title: 'Kite festival',
      body: 'On the terrace.',
      category: 'cultural',
      ...fields,
    });
  }

  addFacility(fields) {
    return this.administrator.sendRequest('POST', '/facilities', {
      type: 'hall',
      name: 'Samaj Bhawan',
      address: 'Sector 2',
      city: 'Jaipur',
      state: 'IN-RJ',
      lat: 26.9636,
      lng: 75.7811,
      contactPhone: '9000000020',
      ...fields,
    });
  }

  async uploadPhoto({ token }) {
    const { body } = await uploadFileWithFetch({
      url: `${this.apiUrl}/media`,
      file: { uri: PHOTO_URI },
      headers: { Authorization: `Bearer ${token}` },
      onProgress() {},
    });
    return JSON.parse(body).url;
  }

  updateMember(member, body) {
    return this.administrator.sendRequest('PATCH', `/admin/members/${member.id}`, body);
  }

  async createMember(profileFields) {
    const member = await this.createApplicant(profileFields);
    await this.updateMember(member, { status: 'active' });
    return member;
  }
}

/** Runs one server for all tests of the calling file. */
export function setUpServer() {
  const server = new TestServer();
  beforeAll(() => server.start());
  afterEach(() => {
    server.isSmsGatewayAvailable = true;
  });
  afterAll(() => server.stop());
  return server;
}
