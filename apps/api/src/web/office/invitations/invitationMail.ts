import { PRIVACY_PATH } from '@fleet/domain';
import { readableAddress } from '../../../platform/mail/emailSchema.ts';
import type { Mail } from '../../../platform/mail/smtpSender.ts';
import type { Services } from '../../../platform/services.ts';
import { storeLinks } from '../../welcome/storeLinks.ts';
import { WELCOME_WORDS } from '../../welcome/words/welcomeWords.ts';
import { OFFICE_PATH } from '../paths.ts';
import type { DueInvitation } from './waitingInvitations.ts';

export function invitationMail(services: Services, due: DueInvitation): Mail {
  const { email, displayName, role, companyName, language, senderEmail, isReminder } = due;
  const words = WELCOME_WORDS[language];
  const { invitation, whoSees } = words;
  const ownLink = (name: string, path: string): string =>
    invitation.link(name, services.publicUrl + path);
  const stores = storeLinks(services, words).map(({ name, url }) => invitation.link(name, url));

  const paragraphs = [
    invitation.hello(displayName),
    `${invitation.invited[role](companyName)} ${words.purpose}`,
    [ownLink(words.page.title, `/?lang=${language}`), ...stores].join('\n'),
    invitation.signIn(readableAddress(email)),
    role === 'manager' && ownLink(invitation.reports, OFFICE_PATH),
    [whoSees.title, ...whoSees.points].join('\n- '),
    ownLink(words.privacy, `${PRIVACY_PATH}?lang=${language}`),
    senderEmail && invitation.sender(readableAddress(senderEmail)),
  ];
  const subject = invitation.subject(companyName);
  return {
    to: email,
    subject: isReminder ? invitation.reminder(subject) : subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}
