import {reminderChangesSchema, remindersSchema} from './reminderSchemas.js';
import {getReminders, updateReminders} from './reminderService.js';

export function createReminderRoutes(dependencies) {
  return [
    {
      method: 'get',
      path: '/reminders',
      operationId: 'getReminders',
      summary: 'Get the reminder settings and the scheduled reminders',
      response: remindersSchema,
      handler: ({user}) => getReminders(dependencies, user.id),
    },
    {
      method: 'put',
      path: '/reminders',
      operationId: 'updateReminders',
      summary: 'Replace the settings, the list of reminders, or both; a reminder that was sent stays sent',
      body: reminderChangesSchema,
      response: remindersSchema,
      handler: ({user, body}) => updateReminders(dependencies, user.id, body),
    },
  ];
}
