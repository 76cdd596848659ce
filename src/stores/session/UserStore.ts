import type { ApiClient } from '../../api/ApiClient';
import { deleteUser, fetchUsers, postUser, putUserChange } from '../../api/usersApi';
import { ROLE_LABELS } from '../../domain/users/role';
import type { ControllerUser, NewUser } from '../../domain/users/user';
import {
  describeUserAction,
  isUserActionApplied,
  type UserAction,
} from '../../domain/users/userAction';
import { Resource } from '../loading/Resource';
import type { WriteOperation } from '../writes/WriteOperation';

export class UserStore {
  readonly users = new Resource(() => fetchUsers(this.client));

  constructor(private readonly client: ApiClient) {}

  createAddOperation(newUser: NewUser): WriteOperation {
    return {
      ...this.createOperationBase(newUser.name),
      setting: `User ${newUser.name}`,
      valueText: `Add as ${ROLE_LABELS[newUser.role]}`,
      value: newUser,
      sendRequests: (client) => postUser(client, newUser),
      isApplied: () => this.findUser(newUser.name)?.role === newUser.role,
    };
  }

  createActionOperation(user: ControllerUser, userAction: UserAction): WriteOperation {
    const { label, newValue } = describeUserAction(user, userAction);
    return {
      ...this.createOperationBase(user.name),
      setting: `${label} of ${user.name}`,
      valueText: newValue,
      value: userAction,
      sendRequests: (client) =>
        'isDeletion' in userAction
          ? deleteUser(client, user.name)
          : putUserChange(client, user.name, userAction),
      isApplied: () => isUserActionApplied(this.findUser(user.name), userAction),
    };
  }

  private findUser(userName: string): ControllerUser | undefined {
    return this.users.value?.find(({ name }) => name === userName);
  }

  private createOperationBase(
    userName: string,
  ): Pick<WriteOperation, 'action' | 'refreshState' | 'getBasis'> {
    return {
      action: 'manageUsers',
      refreshState: () => this.users.requireCurrentValue(),
      getBasis: () => this.findUser(userName),
    };
  }
}
