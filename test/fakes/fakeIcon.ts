// Replaces every Lucide icon with a host element. An icon has no text or role for a test to find.
export default 'Icon';
