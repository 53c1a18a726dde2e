export { expoPushGateway as localPushGateway } from './expoPushGateway';
