/* global expect */
import { lateSessionId, listOf, payAtCinema } from './server';

const ordersOf = async (members) =>
  (await Promise.all(members.map((member) => listOf(member, '/me/tickets')))).flat();

/**
 * The random walk's visit to a checkout, anew or from an order in My tickets. The buyer presses its button twice,
 * and the cinema settles the order without the app hearing of it. Returns the hard cases that it met.
 */
export async function buyTicket(phone, { members, memberOn, pick }) {
  const buyer = memberOn(phone);
  const earlier = pick([...(await ordersOf([buyer])).filter(({ status }) => status !== 'paid'), undefined]);
  const checkout = await phone.checkout({ sessionId: await lateSessionId(buyer), ticketId: earlier?.id });
  const met = [];

  for (let press = 0; press < 2 && phone.screens.length > 0; press++) {
    const followedId = checkout.ticket()?.id ?? earlier?.id;
    const followed = (await ordersOf([buyer])).find(({ id }) => id === followedId);
    if (followed) await payAtCinema(followed.checkoutUrl, pick(['paid', 'paid', 'failed', 'pending']));
    const before = await ordersOf(members);
    await checkout.buy();
    const after = await ordersOf(members);

    // No order is lost, and a second is made only for its buyer, when theirs is neither open nor paid.
    const isPaid = before.some(({ id, status }) => id === followedId && status === 'paid');
    const isOpen = before.some(({ userId, status }) => userId === buyer.id && status === 'pending');
    const made = after.filter(({ id }) => !before.some((each) => each.id === id));
    expect(after).toHaveLength(before.length + made.length);
    expect(isPaid || isOpen ? [[]] : [[], [buyer.id]]).toContainEqual(made.map(({ userId }) => userId));
    // The phone opens and follows only the orders of the member who is on it.
    const own = after.filter(({ userId }) => userId === memberOn(phone)?.id);
    for (const url of phone.browsed.splice(0)) expect(own.map((each) => each.checkoutUrl)).toContain(url);
    expect([undefined, ...own.map(({ id }) => id)]).toContain(phone.kept('watched-ticket').get());
    if (isPaid) met.push('paid unheard');
  }
  return met;
}
