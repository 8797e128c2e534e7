import { getTimestamp, MINUTE_MS, setTime } from '../../../test/clock';
import { SIGN_IN_CODE } from '../../../test/fakeServer/authRoutes';
import { createScenario } from '../../../test/scenario';
import { Session } from './Session';
import { parseLinkToken, SignInFlow } from './SignInFlow';

describe('a pending sign-in request', () => {
  async function sendEmail() {
    const { device, user } = createScenario({ isSignedIn: false });
    const dependencies = device.startProcess();
    const flow = new SignInFlow(new Session(dependencies), dependencies);
    return { flow, request: await flow.sendEmail(user.profile.email, 'en') };
  }

  it('is available for 10 minutes', async () => {
    const { flow, request } = await sendEmail();

    setTime(getTimestamp(10 * MINUTE_MS - 1));

    expect(await flow.loadPendingRequest()).toEqual(request);
  });

  it('expires after 10 minutes', async () => {
    const { flow } = await sendEmail();

    setTime(getTimestamp(10 * MINUTE_MS));

    expect(await flow.loadPendingRequest()).toBeNull();
  });

  it('is removed by a successful sign-in', async () => {
    const { flow, request } = await sendEmail();

    await flow.verifyEmail(request, { code: SIGN_IN_CODE });

    expect(await flow.loadPendingRequest()).toBeNull();
  });
});

describe('parseLinkToken', () => {
  it.each([
    'https://cumulo.test/auth/link?token=a-B_9',
    'cumulo://auth/link?token=a-B_9',
    'https://cumulo.test/auth/link?lang=es&token=a-B_9&source=mail',
  ])('reads the token of %s', url => {
    expect(parseLinkToken(url)).toBe('a-B_9');
  });

  it.each([
    null,
    'https://cumulo.test/terms?token=abc',
    'cumulo://auth/link?token=',
    'cumulo://auth/link?othertoken=abc',
  ])('finds no token in %s', url => {
    expect(parseLinkToken(url)).toBeUndefined();
  });
});
