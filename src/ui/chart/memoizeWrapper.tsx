import { createContext, memo, type ReactNode, use } from 'react';

const ChildrenContext = createContext<ReactNode>(null);

function CurrentChildren(): ReactNode {
  return use(ChildrenContext);
}

const CURRENT_CHILDREN = <CurrentChildren />;

/**
 * Like `memo`, but new children do not render `Wrapper`. An animated view, an `Svg` and a gesture
 * detector each cost more to render than the line inside them.
 */
export function memoizeWrapper<Props extends { children: ReactNode }>(
  Wrapper: (props: Props) => ReactNode,
): (props: Props) => ReactNode {
  const MemoizedWrapper = memo<Props>(Wrapper);
  return function WrapperWithChildren(props) {
    return (
      <ChildrenContext value={props.children}>
        <MemoizedWrapper {...props}>{CURRENT_CHILDREN}</MemoizedWrapper>
      </ChildrenContext>
    );
  };
}
