import { Share } from 'react-native';
import type { ShareLink } from './capabilities';

export const shareLink: ShareLink = async (url) => void (await Share.share({ message: url }));
