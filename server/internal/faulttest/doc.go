// Package faulttest holds only tests. They break the real binary, its database
// connections and its clients, on one server process and on two.
package faulttest
