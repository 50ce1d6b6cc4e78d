import { z } from 'zod';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';

const notificationSchema = z
  .object({
    id: z.string(),
    kind: z.enum([
      'invoiceOverdue',
      'invoicePaid',
      'chatMessage',
      'orderPlaced',
      'paymentReported',
      'paymentSettled',
      'paymentProblem',
      'stockShort',
      'rsvp',
      'creditExpiring',
      'couponOverused',
    ]),
    refId: z.string().describe('The invoice, conversation, order, party, contact or coupon that it is about'),
    text: z.string(),
    read: z.boolean(),
    at: z.iso.datetime(),
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Her notifications, newest first',
    query: pageQuery,
    response: pageOf(notificationSchema),
  },
  readNotifications: { method: 'POST', path: '/notifications/read', summary: 'Mark them all as read' },
});
