import { Screen } from '../kit/screen';

export const bareScreen = (title: string) => () => <Screen title={title} />;
