/** react-native-maps does not run in a browser. */
export { RouteSketch as TrainMap } from './RouteSketch';
