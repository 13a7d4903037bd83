export const mail = {
  to: {
    queued: 'Waiting to go to {{to}}',
    failing: 'Not sent to {{to}} yet. The mail server is not taking it; Ladewell keeps trying.',
    refused: 'The mail server refused {{to}}. Check the address and send it again.',
    sent: 'E-mailed to {{to}} · {{when}}',
    dropped: 'Not sent to {{to}}, since it was no longer needed',
  },
  brief: {
    queued: 'Waiting to go',
    failing: 'Not sent yet. The mail server is not taking it; Ladewell keeps trying.',
    refused: 'The mail server refused this address. Check its spelling.',
    sent: 'E-mailed · {{when}}',
    dropped: 'Not sent',
  },
  undelivered: 'Mail that has not gone',
} as const;
