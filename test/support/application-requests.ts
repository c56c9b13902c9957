export function bindApplicationRequests(server) {
  return {
    applyForPosting: (worker, posting) =>
      server.request(worker, 'POST', '/applications', { postingId: posting.id }),
    /** `action` is `accept`, `decline` or `withdraw`. */
    answerApplication: (account, application, action) =>
      server.request(account, 'POST', `/applications/${application.id}/${action}`),
  };
}
