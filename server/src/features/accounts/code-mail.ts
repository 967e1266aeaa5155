import type { Context } from '../../platform/context';
import type { Queue } from '../../platform/jobs';
import { composeMail } from '../../platform/mail-layout';

export const CODE_MINUTES = 10;

interface CodeMail {
  challengeId: string;
  sealedCode: string;
}

export const codeMailQueue: Queue<CodeMail> = { name: 'code-mail' };

const wording = {
  es: {
    sign_up: 'Confirmá tu cuenta',
    reset: 'Elegí una contraseña nueva',
    enter: `Ingresá este código en la app. Vence en ${CODE_MINUTES} minutos.`,
    ignore: 'Si no lo pediste vos, ignorá este mensaje y no compartas el código con nadie.',
    taken: 'Ya tenés una cuenta',
    takenHelp:
      'Alguien quiso crear una cuenta con este e-mail. Si fuiste vos, ingresá con tu contraseña, o pedí una nueva si no la recordás. Tu cuenta no cambió.',
    signIn: 'Ingresar',
  },
  en: {
    sign_up: 'Confirm your account',
    reset: 'Choose a new password',
    enter: `Enter this code in the app. It expires in ${CODE_MINUTES} minutes.`,
    ignore: 'If you did not ask for it, ignore this message and share the code with nobody.',
    taken: 'You already have an account',
    takenHelp:
      'Someone tried to sign up with this e-mail. If it was you, sign in with your password, or ask for a new one if you forgot it. Your account has not changed.',
    signIn: 'Sign in',
  },
};

/** Whether the address has an account is looked up only here, so no reply or its timing depends on it. */
export async function sendCodeMail(ctx: Context, { challengeId, sealedCode }: CodeMail): Promise<void> {
  const challenge = await ctx.db
    .selectFrom('emailChallenges')
    .leftJoin('users', 'users.email', 'emailChallenges.email')
    .select(['emailChallenges.email as to', 'purpose', 'signUp', 'users.language as accountLanguage'])
    .where('emailChallenges.id', '=', challengeId)
    .where('usedAt', 'is', null)
    .executeTakeFirst();
  const language = challenge?.accountLanguage ?? challenge?.signUp?.language;
  if (!challenge || !language) return;
  const { to, purpose } = challenge;
  const words = wording[language];
  if (purpose === 'sign_up' && challenge.accountLanguage) {
    const blocks = [
      { text: words.takenHelp },
      { link: `${ctx.config.publicUrl}/sign-in`, label: words.signIn },
    ];
    return ctx.mailer.send(composeMail({ to, language, subject: words.taken, heading: words.taken, blocks }));
  }
  const blocks = [
    { text: words.enter },
    { code: await ctx.secrets.open(sealedCode) },
    { text: words.ignore },
  ];
  return ctx.mailer.send(
    composeMail({ to, language, subject: words[purpose], heading: words[purpose], blocks }),
  );
}
