import {createFunctions} from '../../functions/src/createFunctions';
import {createDevDependencies} from './dependencies';

module.exports = createFunctions(createDevDependencies());
