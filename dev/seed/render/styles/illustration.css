main {
  width: 400px;
  height: 250px;
}
