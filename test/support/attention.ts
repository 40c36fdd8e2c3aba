export function needsAttention(user) {
  return user.call('GET', '/attention');
}

/** Gives the reply whatever its status. */
export function decide(user, { kind, id }, action, more = {}) {
  return user.send('POST', `/attention/${kind}/${id}`, { action, ...more });
}
