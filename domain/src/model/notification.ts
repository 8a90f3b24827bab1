import { z } from 'zod/v3';

import { idSchema, instantSchema } from './primitives';

/** The screen that a tap on the notification opens. */
export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.literal('offers') }),
  z.object({ screen: z.literal('earnings') }),
  z.object({ screen: z.literal('job'), assignmentId: idSchema }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const userNotificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema.nullable(),
  createdAt: instantSchema,
  /** The only field that the owner writes. */
  isRead: z.boolean(),
});
export type UserNotification = z.infer<typeof userNotificationSchema>;

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const deviceTokenSchema = z.object({
  id: idSchema,
  userId: idSchema,
  token: idSchema,
  platform: z.enum(DEVICE_PLATFORMS),
});
