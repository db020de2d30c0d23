import { createPushGateway } from '../pushGateway';
import { backgroundTask } from './backgroundTask';
import { notifications } from './notifications';

export const push = createPushGateway({ notifications, backgroundTask });
