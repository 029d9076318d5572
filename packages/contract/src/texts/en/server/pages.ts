/** The public pages outside the app. `terms.text` has the format of `TERMS_FILE`, which replaces it. */
export const pages = {
  noScript: 'Turn on JavaScript to use this site.',
  error: {
    notFound: 'Not found',
    failed: 'That did not work',
    back: 'Go back',
    crossSite: 'This form was sent from another site, so nothing was done.',
  },
  terms: {
    title: 'Terms and privacy',
    deleteAccount: 'Delete account',
    text: `# What you may post
Post only what is true, lawful and yours to offer. Scams, stolen or prohibited goods, harassment, hate, sexual content and spam are not tolerated.

# Moderation
Ads and vacancies are reviewed before they appear. Moderators may refuse or take down any post, and ban an account that breaks these terms. You can report any post, and block any member.

# Deals and tickets
A deal is between the buyer and the seller; this guide takes no part in it and handles no payment. Cinema tickets are sold by the cinema, on its own terms.

# Your data
The guide keeps your name, email address, posts, photos, saved things and ticket orders. Your name and posts are public, and so is the phone number on an active ad or vacancy. A résumé and its phone number can be read by any member who marks their account as an employer.

Your email address is used to sign you in, and only moderators see it. Your location is used to sort places by distance, and is not stored.

# Deleting your account
You can delete your account in the app, under More, or on this site. That removes all of the above at once.

A ban outlasts the account. The guide then keeps a keyed hash of the email address, and the ban's reason in encrypted form, so that a new account with that address is banned too. It also keeps keyed hashes of a banned member's phone numbers, and of the phone number and text of a post that was taken down, to point moderators to them if they return. A keyed hash recognises what is entered again, and does not hold the address, number or text itself.`,
  },
  contact: {
    title: 'Contact',
    none: 'The operator of this guide has not published a contact yet.',
    reportHint: 'To tell the moderators about a post, use Report on the post itself.',
    write: 'Write to {{email}}.',
  },
  ticketReturn: {
    title: 'Back to the app',
    lead: 'Close this window. The app shows your order as soon as the cinema confirms it.',
  },
} as const;
