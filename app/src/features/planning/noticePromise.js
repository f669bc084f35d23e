const PROMISES = {
  sms: 'The customer will be told by SMS.',
  email: 'The customer will be told by e-mail.',
  both: 'The customer will be told by SMS and e-mail.',
  none: 'This customer gets no notices.',
};

export const noticePromise = customer => PROMISES[customer.notifyBy];
