import type {Workspace} from '../services/storage/workspace';
import {createRequiredContext} from './createRequiredContext';

export const [WorkspaceContext, useWorkspace] = createRequiredContext<Workspace>('WorkspaceContext');
