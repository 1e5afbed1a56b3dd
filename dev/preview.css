body {
  display: flex;
  align-items: center;
  justify-content: center;

  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #dde3db;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

nav {
  position: absolute;
  left: calc(50% + 235px);
  display: none;
  flex-direction: column;
  gap: 12px;
  font:
    14px Sora-Regular,
    sans-serif;
}

nav h1 {
  margin: 0;
  font:
    18px Sora-Bold,
    sans-serif;
  color: #16261c;
}

nav a {
  color: #14492a;
}

.time-picker {
  align-self: center;
  padding: 8px 16px;
  border: 1px solid #7d8a81;
  border-radius: 12px;
  font:
    20px Sora-Regular,
    sans-serif;
}

@media (min-width: 500px) {
  #phone {
    flex: none;
    width: 390px;
    max-height: 844px;
    border-radius: 28px;
    box-shadow: 0 12px 40px rgb(0 0 0 / 20%);
  }
}

@media (min-width: 860px) {
  nav {
    display: flex;
  }
}
