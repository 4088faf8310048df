import { FileViewerScreen } from '../../modules/files/FileViewerScreen';
import { Stack } from '../stack';

export const fileScreens = <Stack.Screen name="FileViewer" component={FileViewerScreen} />;
