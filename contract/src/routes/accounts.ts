import * as v from 'valibot';
import { Day, Done, Id, Language, line, requiredLine } from '../fields';
import { limits } from '../limits';
import { openRoute, userRoute } from '../route';
import { City } from './places';

export const Email = v.pipe(line(254), v.toLowerCase(), v.nonEmpty('required'), v.rfcEmail('invalid_email'));

const Password = v.pipe(
  v.string('required'),
  v.nonEmpty('required'),
  v.maxLength(limits.passwordMaxLength, 'too_long'),
  v.normalize('NFKC'),
);
export const NewPassword = v.pipe(Password, v.minLength(limits.passwordMinLength, 'password_too_short'));

export const EmailCode = v.pipe(
  line(40),
  v.transform((code) => code.replace(/[\s.-]/g, '')),
  v.regex(/^\d{6,12}$/, 'invalid_code'),
);

export const ProfileInput = v.object({
  displayName: requiredLine(limits.nameLength),
  city: City,
  language: Language,
});
export const SignUpInput = v.object({
  ...ProfileInput.entries,
  email: Email,
  password: NewPassword,
  birthDate: Day,
});
export const SignInInput = v.object({ email: Email, password: Password });

export const User = v.object({
  id: v.string(),
  email: v.string(),
  displayName: v.string(),
  birthDate: v.string(),
  city: City,
  language: Language,
});
export type User = v.InferOutput<typeof User>;

export const Session = v.object({
  user: User,
  sessionId: v.string(),
  accessToken: v.string(),
  expiresInSeconds: v.number(),
  /** Null when it went into the cookie. */
  refreshToken: v.nullable(v.string()),
});
export type Session = v.InferOutput<typeof Session>;

/** A code on its way by e-mail. It works only together with this id. */
export const Challenge = v.object({
  challengeId: v.string(),
  /** 6, or 12 for an address that has been sent unusually many codes. */
  codeLength: v.number(),
  resendInSeconds: v.number(),
});
export type Challenge = v.InferOutput<typeof Challenge>;

/** Browsers ask for the refresh token as an httpOnly cookie. */
const delivery = { useCookie: v.optional(v.boolean(), false) };
const answer = { challengeId: Id, code: EmailCode, ...delivery };
const RefreshTokenOrCookie = v.object({ refreshToken: v.optional(line(200)) });

export const accounts = {
  signUp: openRoute('POST', '/auth/sign-up', 'Start a sign-up and mail its code')
    .input(SignUpInput)
    .output(Challenge),
  confirm: openRoute('POST', '/auth/confirm', 'Finish a sign-up with its code and sign in')
    .input(v.object(answer))
    .output(Session),
  resend: openRoute('POST', '/auth/resend', 'Mail a new code for a sign-up or a reset')
    .input(v.object({ challengeId: Id }))
    .output(Challenge),
  signIn: openRoute('POST', '/auth/sign-in', 'Sign in with e-mail and password')
    .input(v.object({ ...SignInInput.entries, ...delivery }))
    .output(Session),
  refresh: openRoute('POST', '/auth/refresh', 'Trade the refresh token, or its cookie, for new tokens')
    .input(RefreshTokenOrCookie)
    .output(Session),
  signOut: openRoute('POST', '/auth/sign-out', 'End a sign-in').input(RefreshTokenOrCookie).output(Done),
  requestReset: openRoute('POST', '/auth/request-reset', 'Mail a code for choosing a new password')
    .input(v.object({ email: Email }))
    .output(Challenge),
  reset: openRoute('POST', '/auth/reset', 'Set a new password with its code, end other sign-ins and sign in')
    .input(v.object({ ...answer, password: NewPassword }))
    .output(Session),
  me: userRoute('GET', '/me', 'The signed-in user').output(User),
  updateProfile: userRoute('PATCH', '/me', 'Change name, city or language')
    .input(v.partial(ProfileInput))
    .output(User),
};
