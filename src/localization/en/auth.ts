export const auth = {
  tagline: 'From first estimate to last box.',
  backToSignIn: 'Back to sign in',
  fields: {
    name: 'Your name',
    email: 'E-mail',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: '{{min}} characters or more. A few unrelated words work well.',
    code: 'Code',
    codeHint: 'The {{length}} digits in the e-mail.',
  },
  resend: { action: 'Send a new code', done: 'A new code is on its way.' },
  signIn: {
    submit: 'Sign in',
    forgot: 'Forgot password?',
    newHere: 'New to Ladewell?',
    join: 'Enter an invite code',
    signUp: 'Create an account',
    expired:
      'Your session has ended. Sign in again: work that has not been sent is safe on this device.',
    emptyServer: 'This server has no company yet. Create an account to set yours up.',
  },
  underWay: {
    title: 'Work under way',
    message: 'No signal? Carry on now, and sign in later to send it.',
    resume: 'Continue job #{{number}}',
  },
  signUp: {
    intro: 'For the person who sets the company up. Everyone else joins by invitation.',
    submit: 'Create account',
  },
  verify: {
    sentTo: 'We sent an e-mail to {{email}}. Enter its code, or open its link.',
    intro: 'Enter the code from the e-mail and the password that you chose.',
    submit: 'Confirm',
    startOver: 'Start again',
  },
  join: {
    intro: 'Enter the code from your invitation, then choose a password.',
    submit: 'Join',
  },
  forgot: {
    intro: 'We will e-mail you a code to set a new one.',
    submit: 'Send code',
  },
  reset: {
    intro:
      'If this address has an account, a code is on its way. A new password signs you out everywhere else.',
    introWithCode: 'A new password signs you out everywhere else.',
    submit: 'Set password and sign in',
  },
  company: {
    intro: 'You will be its admin. You can change both of these later.',
    name: 'Company name',
    submit: 'Create company',
    invited: 'I was invited to a company',
  },
  zone: {
    label: 'Time zone',
    hint: 'Move dates and arrival windows follow this clock.',
    here: 'This device',
    eastern: 'Eastern Time',
    central: 'Central Time',
    mountain: 'Mountain Time',
    arizona: 'Arizona Time',
    pacific: 'Pacific Time',
    alaska: 'Alaska Time',
    hawaii: 'Hawaii Time',
  },
} as const;
