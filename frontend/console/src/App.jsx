import { Navigate, Route, Routes } from 'react-router-dom';
import { useSession } from './hooks/useSession.js';
import { Frame } from './layout/Frame.jsx';
import { PAGES } from './pages/index.js';
import { SignIn } from './pages/SignIn.jsx';

export function App() {
  const session = useSession();
  if (!session) return <SignIn />;
  return (
    <>
      <Routes>
        {PAGES.map(({ name, path, Page }) => (
          <Route
            key={name}
            path={path}
            element={
              <Frame name={name} session={session}>
                <Page />
              </Frame>
            }
          />
        ))}
        <Route path="*" element={<Navigate to="/" replace />} />
      </Routes>
      {session.expired && <SignIn over={session} />}
    </>
  );
}
