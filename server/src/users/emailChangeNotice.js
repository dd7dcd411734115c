import {renderEmailChangeNotice} from '../mail/emailChangeNoticeEmail.js';
import {enqueueMailJob} from '../mail/enqueueMailJob.js';

export const SEND_NOTICE_TASK = 'sendEmailChangeNotice';

/** Call it in the transaction that changes the email. `user` is the row from before the change. */
export async function enqueueEmailChangeNotice(transaction, user) {
  const notice = await transaction.repositories.emailChangeNotices.insertNotice({
    userId: user.id,
    previousEmail: user.email,
    createdAt: transaction.clock.now(),
  });
  await enqueueMailJob(transaction, SEND_NOTICE_TASK, {noticeId: notice.id});
}

export async function sendEmailChangeNotice({repositories: {emailChangeNotices}, mailer}, {noticeId}) {
  const notice = await emailChangeNotices.findNotice(noticeId);
  if (notice) {
    await mailer.sendMail(renderEmailChangeNotice(notice.previousEmail));
    await emailChangeNotices.deleteNotice(noticeId);
  }
}
