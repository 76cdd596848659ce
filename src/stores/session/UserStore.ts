import type { ApiClient } from '../../api/ApiClient';
import { deleteUser, fetchUsers, postUser, putUserChange } from '../../api/usersApi';
import type { ControllerUser, NewUser, UserChange } from '../../domain/users/user';
import { Resource } from '../loading/Resource';

export class UserStore {
  readonly users = new Resource(() => fetchUsers(this.client));

  constructor(private readonly client: ApiClient) {}

  private get loadedUsers(): ControllerUser[] {
    return this.users.value ?? [];
  }

  async addUser(newUser: NewUser): Promise<void> {
    const user = await postUser(this.client, newUser);
    this.users.setValue([...this.loadedUsers, user]);
  }

  async changeUser(userName: string, change: UserChange): Promise<void> {
    await putUserChange(this.client, userName, change);
    await this.users.loadValue();
  }

  async removeUser(userName: string): Promise<void> {
    await deleteUser(this.client, userName);
    this.users.setValue(this.loadedUsers.filter((user) => user.name !== userName));
  }
}
